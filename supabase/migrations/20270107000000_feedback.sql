create table public.feedback (
  id bigint generated always as identity primary key,
  message text not null check (message <> ''),
  reply_email text,
  app_version text not null,
  platform text not null,
  created_at timestamptz not null
);

-- A sender is a keyed hash of an address and the hour. Nothing ties it to a message.
create table public.feedback_senders (
  hour timestamptz not null,
  sender text not null,
  sent integer not null,
  primary key (hour, sender)
);

-- No policies: only the submit-feedback function, as the service role, gets in.
alter table public.feedback enable row level security;
alter table public.feedback_senders enable row level security;
revoke all on public.feedback, public.feedback_senders from public, anon, authenticated;
grant select, insert, update, delete on public.feedback, public.feedback_senders to service_role;

-- Stores the entry and returns true, or returns false when this hour's allowance is used up.
create function public.store_feedback(
  entry jsonb,
  sender_hash text,
  sender_limit integer,
  total_limit integer
) returns boolean
language plpgsql
set search_path = ''
as $$
declare
  this_hour constant timestamptz := date_trunc('hour', now(), 'UTC');
begin
  -- One caller at a time, so that simultaneous requests cannot all pass the count.
  perform pg_advisory_xact_lock(hashtext('store_feedback'));
  delete from public.feedback_senders where hour < this_hour;

  if (
    select sum(sent) >= total_limit or sum(sent) filter (where sender = sender_hash) >= sender_limit
    from public.feedback_senders
  ) then
    return false;
  end if;

  insert into public.feedback_senders as counted values (this_hour, sender_hash, 1)
  on conflict (hour, sender) do update set sent = counted.sent + 1;

  insert into public.feedback (message, reply_email, app_version, platform, created_at)
  select message, reply_email, app_version, platform, created_at
  from jsonb_populate_record(null::public.feedback, entry);
  return true;
end;
$$;

revoke all on function public.store_feedback from public, anon, authenticated;
grant execute on function public.store_feedback to service_role;
