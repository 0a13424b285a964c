import type { DataClient } from '../../api/data-client';
import type { Clock } from '../../rules/clock';
import type { Diary } from '../diary';
import type { NetworkState } from '../network-state';
import type { Observable } from '../observable';
import type { Synchronizer } from '../synchronizer';
import type { MediaIndex, MediaIndexOptions } from './media-index';

export interface DeviceMediaOptions extends MediaIndexOptions {
  serverUrl: string;
  token: Observable<string | null>;
  client: DataClient;
  diary: Diary;
  synchronizer: Pick<Synchronizer, 'synchronize'>;
  network: Observable<NetworkState>;
  isServerReachable: Observable<boolean>;
  clock: Clock;
  createId: () => string;
}

export interface MediaContext extends DeviceMediaOptions {
  index: MediaIndex;
}
