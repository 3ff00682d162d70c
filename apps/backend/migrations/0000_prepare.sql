-- Roles belong to the whole PostgreSQL server, so another database may have created this one.
do $$ begin
  if not exists (select from pg_roles where rolname = 'wythe_tenant') then
    create role wythe_tenant nologin;
  end if;
exception when duplicate_object or unique_violation then null;
end $$;
--> statement-breakpoint
do $$ begin
  set local role wythe_tenant;
  reset role;
exception when insufficient_privilege then
  grant wythe_tenant to current_user;
end $$;
--> statement-breakpoint
-- The tenant role has no access to the job queue's schema. It adds jobs through this function.
create function enqueue_job(name text, payload json, max_attempts integer, run_at timestamptz)
returns void language sql security definer set search_path = pg_catalog as $$
  select null::void from graphile_worker.add_job(name, payload, max_attempts => max_attempts, run_at => run_at);
$$;
--> statement-breakpoint
revoke all on function enqueue_job from public;
--> statement-breakpoint
grant execute on function enqueue_job to wythe_tenant;
