-- Tells every server process to check the open sockets of an account again.
create function sis.notify_access_changed() returns trigger language plpgsql as $$
begin
  perform pg_notify('access_changed', to_jsonb(old) ->> tg_argv[0]);
  return null;
end $$;

create trigger access_changed after delete on sis.session
for each row execute function sis.notify_access_changed('account_id');

create trigger access_changed after update of auth_id, status on sis.user
for each row when (old.auth_id is not null) execute function sis.notify_access_changed('auth_id');
