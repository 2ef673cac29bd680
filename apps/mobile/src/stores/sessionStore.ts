import { createStore } from 'zustand/vanilla';

import type { Job } from './records';

export interface Toast {
  tone: 'success' | 'danger';
  title: string;
  detail?: string;
}

/** State that lasts until the app exits, and is never stored. */
export interface Session {
  isLibraryLoaded: boolean;
  isForeground: boolean;
  /** How many times the app has left the foreground. */
  suspensionCount: number;
  isQueueVisible: boolean;
  /** Jobs whose enqueue request is waiting or in flight. */
  pendingJobs: Job[];
  /** Jobs whose stop request is in flight. */
  stoppingJobIds: string[];
  hasRecordWriteFailed: boolean;
  hasFileWriteFailed: boolean;
  toast?: Toast;
}

export function createSessionStore() {
  return createStore<Session>(() => ({
    isLibraryLoaded: false,
    isForeground: true,
    suspensionCount: 0,
    isQueueVisible: false,
    pendingJobs: [],
    stoppingJobIds: [],
    hasRecordWriteFailed: false,
    hasFileWriteFailed: false,
  }));
}
