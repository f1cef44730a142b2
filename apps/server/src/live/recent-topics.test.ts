import { RECENT_TOPICS_WINDOW_MS } from '@sis/contract/live';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { RecentTopics } from './recent-topics.ts';

let recentTopics;
beforeEach(() => {
  vi.useFakeTimers();
  recentTopics = new RecentTopics();
  recentTopics.startRecording();
  vi.advanceTimersByTime(RECENT_TOPICS_WINDOW_MS);
  recentTopics.recordChange('school', ['grades']);
});
afterEach(() => vi.useRealTimers());

test('a change is listed for its own school only', () => {
  expect(recentTopics.listTopics('school')).toEqual(['grades']);
  expect(recentTopics.listTopics('other school')).toEqual([]);
});

test('a change before the window is not listed', () => {
  vi.advanceTimersByTime(RECENT_TOPICS_WINDOW_MS + 1);
  expect(recentTopics.listTopics('school')).toEqual([]);
});

test('the list is unknown after a gap in the recording', () => {
  recentTopics.startRecording();
  expect(recentTopics.listTopics('school')).toBeNull();
});
