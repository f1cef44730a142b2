create table sis.file (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  owner_id uuid not null,
  name text not null,
  mime text not null,
  size_bytes integer not null,
  storage_key uuid not null unique,
  created_at timestamptz not null,
  primary key (school_id, id),
  foreign key (school_id, owner_id) references sis.user
);
create index on sis.file (school_id, owner_id, created_at);

-- Bytes outlive their row by some days, so that a backup of the database still finds its files.
create table sis.deleted_file (
  storage_key uuid primary key,
  deleted_at timestamptz not null
);

-- Moves files that no row refers to into deleted_file. The references are read from the catalogue,
-- so a new table with a foreign key to file is respected without a change here.
create function sis.delete_unattached_files(created_before timestamptz, deleted_at timestamptz)
returns void language plpgsql set search_path = '' as $$
declare
  is_unattached text;
begin
  select string_agg(
    format('not exists (select from %s r where r.school_id = file.school_id and r.%I = file.id)',
      conrelid::regclass, attname), ' and ')
  into is_unattached
  from pg_catalog.pg_constraint
  join pg_catalog.pg_attribute on attrelid = conrelid and attnum = conkey[2]
  where confrelid = 'sis.file'::regclass;

  execute format(
    'with deleted as (delete from sis.file where created_at < $1 and %s returning storage_key)
     insert into sis.deleted_file select storage_key, $2 from deleted',
    coalesce(is_unattached, 'true'))
  using created_before, deleted_at;
end $$;
