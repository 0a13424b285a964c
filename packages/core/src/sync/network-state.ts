/** "metered" is mobile data. A connection of unknown type counts as unmetered. */
export type NetworkState = 'offline' | 'metered' | 'unmetered';
