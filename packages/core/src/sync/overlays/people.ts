import type { Person } from '../../api/profile';
import type { Page } from '../../api/route';

type ItemOf<Reply extends Page<Person>> = Reply['items'][number];

/** Returns `reply` itself if it already lists `person`. */
export function addPerson<Reply extends Page<Person>>(reply: Reply, person: ItemOf<Reply>): Reply {
  const isListed = reply.items.some(({ userId }) => userId === person.userId);
  return isListed ? reply : { ...reply, items: [...reply.items, person] };
}

export function updatePerson<Reply extends Page<Person>>(
  reply: Reply,
  userId: string,
  update: (person: ItemOf<Reply>) => ItemOf<Reply>,
): Reply {
  const items = reply.items.map((person) => (person.userId === userId ? update(person) : person));
  return { ...reply, items };
}
