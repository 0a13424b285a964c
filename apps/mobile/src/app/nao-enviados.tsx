export { RefusedWritesScreen as default } from '../features/sync-status/refused-writes-screen';
