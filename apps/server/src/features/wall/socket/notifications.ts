import type { PostKind } from '@diario/core/api/posts';
import pg from 'pg';

const DATABASE_TIMEOUT_MS = 5_000;

interface ChangeSource {
  id: string;
  academyId: string;
  authorId: string;
}

export type ChangeNotification = ChangeSource &
  (
    | { type: 'post'; action: 'created' | 'updated' | 'deleted'; kind: PostKind }
    | { type: 'comment'; action: 'created' | 'deleted'; postId: string }
  );

/** The payloads of the triggers in db/migrations/007-wall-triggers.ts. */
export type WallNotification =
  | ChangeNotification
  | { type: 'membershipEnd'; userId: string; academyId: string }
  | { type: 'signOut'; userId: string; signInId: string }
  | { type: 'blocksChange'; userId: string };

interface NotificationHandlers {
  onNotification: (notification: WallNotification) => void;
  /** Notifications may have been missed. */
  onLoss: () => void;
}

/** One connection that listens to the `wall` channel. It opens on demand, also after a loss. */
export class NotificationListener {
  private connection?: { client: pg.Client; ready: Promise<unknown> };

  constructor(
    private readonly databaseUrl: string,
    private readonly handlers: NotificationHandlers,
  ) {}

  /** Once it resolves, every later commit reaches `onNotification`, or `onLoss` is called. */
  async ensureListening(): Promise<void> {
    this.connection ??= this.openConnection();
    await this.connection.ready;
  }

  /** Detects a connection that was cut without a reset. */
  probeConnection(): void {
    if (!this.connection) return;
    const { client, ready } = this.connection;
    ready.then(() => client.query('select')).catch(() => this.handleLoss(client));
  }

  async close(): Promise<void> {
    const client = this.connection?.client;
    this.connection = undefined;
    await client?.end();
  }

  private openConnection() {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      application_name: 'wall-listener',
      connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
      query_timeout: DATABASE_TIMEOUT_MS,
    });
    client.on('error', () => this.handleLoss(client));
    client.on('notification', ({ payload }) => {
      if (payload) this.handlers.onNotification(JSON.parse(payload) as WallNotification);
    });
    const ready = client.connect().then(() => client.query('listen wall'));
    ready.catch(() => this.handleLoss(client));
    return { client, ready };
  }

  private handleLoss(client: pg.Client): void {
    if (this.connection?.client !== client) return;
    void this.close();
    this.handlers.onLoss();
  }
}
