create type sis.phone_platform as enum ('android', 'ios');
create type sis.update_kind as enum ('manifest', 'directive');

-- A published update of the phone app. It is signed when it is published, so the server never
-- holds the private key. `body` is text because the signature covers its exact bytes.
create table sis.app_update (
  id uuid primary key,
  platform sis.phone_platform not null,
  runtime_version text not null,
  created_at timestamptz not null,
  kind sis.update_kind not null,
  body text not null,
  signature text not null,
  unique (platform, runtime_version, created_at)
);
