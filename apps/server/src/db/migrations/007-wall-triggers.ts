// Triggers also fire on cascades and bulk statements, so no write can skip its notification.
// The payloads are typed in features/wall/socket/notifications.ts.
export default `
create function get_wall_action(operation text) returns text language sql immutable as $$
  select case operation when 'INSERT' then 'created' when 'UPDATE' then 'updated' else 'deleted' end
$$;

create function notify_post() returns trigger language plpgsql as $$
declare post posts := coalesce(new, old);
begin
  -- No row matches while the academy is being deleted.
  perform pg_notify('wall', json_build_object(
    'type', 'post', 'action', get_wall_action(tg_op), 'id', post.id, 'kind', post.kind,
    'academyId', post."academyId", 'authorId', post."authorId")::text)
  from academies where id = post."academyId";
  return null;
end $$;
create trigger notify_post after insert or update or delete on posts
  for each row execute function notify_post();

create function notify_comment() returns trigger language plpgsql as $$
declare changed comments := coalesce(new, old);
begin
  perform pg_notify('wall', json_build_object(
    'type', 'comment', 'action', get_wall_action(tg_op), 'id', changed.id, 'postId', p.id,
    'academyId', p."academyId", 'authorId', changed."authorId")::text)
  from posts p where p.id = changed."postId";
  return null;
end $$;
create trigger notify_comment after insert or delete on comments
  for each row execute function notify_comment();

create function notify_membership_end() returns trigger language plpgsql as $$
begin
  if new.status is distinct from 'active' then
    perform pg_notify('wall', json_build_object(
      'type', 'membershipEnd', 'userId', old."userId", 'academyId', old."academyId")::text);
  end if;
  return null;
end $$;
create trigger notify_membership_end after update of status or delete on memberships
  for each row when (old.status = 'active') execute function notify_membership_end();

create function notify_sign_out() returns trigger language plpgsql as $$
begin
  perform pg_notify('wall', json_build_object(
    'type', 'signOut', 'userId', old."userId", 'signInId', old.id)::text);
  return null;
end $$;
create trigger notify_sign_out after delete on sign_ins
  for each row execute function notify_sign_out();

create function notify_blocks_change() returns trigger language plpgsql as $$
begin
  perform pg_notify('wall', json_build_object(
    'type', 'blocksChange', 'userId', coalesce(new."userId", old."userId"))::text);
  return null;
end $$;
create trigger notify_blocks_change after insert or delete on blocks
  for each row execute function notify_blocks_change();

-- A card also shows rows of other tables. Their triggers update the post, which notifies.
create function touch_lesson_post() returns trigger language plpgsql as $$
begin
  update posts set pinned = pinned where id = old."postId";
  return null;
end $$;
create trigger touch_lesson_post after delete on lessons
  for each row execute function touch_lesson_post();

create function touch_technique_post() returns trigger language plpgsql as $$
begin
  update posts set pinned = pinned
  where kind = 'technique' and "refId" = coalesce(new."techniqueId", old."techniqueId");
  return null;
end $$;
create trigger touch_technique_post after insert or update or delete on media
  for each row execute function touch_technique_post();

create function touch_grading_post() returns trigger language plpgsql as $$
begin
  update posts set pinned = pinned
  where id = (select "postId" from post_gradings where "gradingId" = new.id);
  return null;
end $$;
create trigger touch_grading_post after update on gradings
  for each row execute function touch_grading_post();

-- The update locks the post, so the last of two concurrent deletions sees that none is left.
create function prune_grading_post() returns trigger language plpgsql as $$
begin
  update posts set pinned = pinned where id = old."postId";
  delete from posts
  where id = old."postId" and not exists (select from post_gradings where "postId" = old."postId");
  return null;
end $$;
create trigger prune_grading_post after delete on post_gradings
  for each row execute function prune_grading_post();
`;
