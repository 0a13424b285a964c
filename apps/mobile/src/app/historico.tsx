export { HistorySearchScreen as default } from '../features/check-ins/history-search-screen';
