import { CLOSE_CODES } from '@diario/core/api/wall-socket';
import { Mutex } from 'async-mutex';
import type { FastifyBaseLogger } from 'fastify';
import { describeError } from '../../../http/errors';
import type { Services } from '../../../services';
import { buildChangeMessage, readChangeDetails } from './changes';
import {
  NotificationListener,
  type ChangeNotification,
  type WallNotification,
} from './notifications';
import { sendHeartbeat, sendJson, type Subscriber } from './subscriber';

interface Room {
  subscribers: Set<Subscriber>;
  /** Keeps one academy's messages in commit order. */
  mutex: Mutex;
}

function closeSockets(subscribers: Iterable<Subscriber>, code: number): void {
  for (const { socket } of subscribers) socket.close(code);
}

/** This server's subscribers, and the delivery of PostgreSQL's notifications to them. */
export class WallHub {
  readonly listener: NotificationListener;
  private readonly roomsByAcademyId = new Map<string, Room>();
  private readonly subscribersByUserId = new Map<string, readonly Subscriber[]>();

  constructor(
    private readonly services: Services,
    private readonly log: FastifyBaseLogger,
  ) {
    this.listener = new NotificationListener(services.settings.DATABASE_URL, {
      onNotification: (notification) => this.handleNotification(notification),
      onLoss: () => closeSockets(this.listSubscribers(), CLOSE_CODES.reconnect),
    });
  }

  listUserSubscribers(userId: string): readonly Subscriber[] {
    return this.subscribersByUserId.get(userId) ?? [];
  }

  addSubscriber(subscriber: Subscriber): void {
    const { academyId, userId } = subscriber;
    const room = this.roomsByAcademyId.get(academyId) ?? {
      subscribers: new Set(),
      mutex: new Mutex(),
    };
    room.subscribers.add(subscriber);
    this.roomsByAcademyId.set(academyId, room);
    this.subscribersByUserId.set(userId, [...this.listUserSubscribers(userId), subscriber]);
  }

  removeSubscriber(subscriber: Subscriber): void {
    const { academyId, userId } = subscriber;
    const room = this.roomsByAcademyId.get(academyId);
    room?.subscribers.delete(subscriber);
    if (room?.subscribers.size === 0) this.roomsByAcademyId.delete(academyId);

    const others = this.listUserSubscribers(userId).filter((other) => other !== subscriber);
    if (others.length > 0) this.subscribersByUserId.set(userId, others);
    else this.subscribersByUserId.delete(userId);
  }

  sendHeartbeats(): void {
    const now = this.services.clock.now();
    for (const subscriber of this.listSubscribers()) sendHeartbeat(subscriber, now);
    this.listener.probeConnection();
  }

  private listSubscribers(): Subscriber[] {
    return [...this.subscribersByUserId.values()].flat();
  }

  private handleNotification(notification: WallNotification): void {
    if (notification.type === 'post' || notification.type === 'comment') {
      const room = this.roomsByAcademyId.get(notification.academyId);
      void room?.mutex.runExclusive(() => this.broadcastChange(room, notification));
      return;
    }
    for (const { socket, academyId, signInId } of this.listUserSubscribers(notification.userId)) {
      if (notification.type === 'blocksChange') socket.close(CLOSE_CODES.reconnect);
      if (notification.type === 'signOut' && notification.signInId === signInId) {
        socket.close(CLOSE_CODES.unauthorized);
      }
      if (notification.type === 'membershipEnd' && notification.academyId === academyId) {
        socket.close(CLOSE_CODES.forbidden);
      }
    }
  }

  private async broadcastChange({ subscribers }: Room, change: ChangeNotification): Promise<void> {
    if (subscribers.size === 0) return;
    try {
      const details = await readChangeDetails(this.services.db, change);
      const encodeMessage = (blockedUserIds: readonly string[]) => {
        const message = buildChangeMessage(change, details, blockedUserIds);
        return message && Buffer.from(JSON.stringify(message));
      };
      const sharedJson = encodeMessage([]);
      const now = this.services.clock.now();
      for (const subscriber of subscribers) {
        const { blockedUserIds } = subscriber;
        if (!blockedUserIds) continue;
        const json = blockedUserIds.length > 0 ? encodeMessage(blockedUserIds) : sharedJson;
        if (json) sendJson(subscriber, json, now);
      }
    } catch (error) {
      this.log.error({ error: describeError(error) }, 'wall broadcast failed');
      closeSockets(subscribers, CLOSE_CODES.reconnect);
    }
  }
}
