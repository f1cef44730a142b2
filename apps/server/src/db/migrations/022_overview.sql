-- The included columns are what resolved_attendance needs, so that the absences of a whole school
-- are counted without reading the table.
drop index sis.attendance_absence_by_student;
create index attendance_absence_by_student on sis.attendance (school_id, student_id, semester_id)
  include (date, period_id, entry_id, status)
  where status <> 'present';
