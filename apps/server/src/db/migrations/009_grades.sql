-- Orders the assessments of one date by creation, so that an edit does not move a column.
alter table sis.assessment add column sequence_number bigint generated always as identity;
