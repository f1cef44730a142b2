import { RECENT_TOPICS_WINDOW_MS } from '@sis/contract/live';
import type { Topic } from '@sis/contract/route';

/** Remembers when each topic of each school last changed. Times are `performance.now()` values. */
export class RecentTopics {
  readonly #changeTimesBySchool = new Map<string, Map<Topic, number>>();
  #recordingSinceMs = Infinity;

  /** Declares that no event is missed from now on. */
  startRecording(): void {
    this.#recordingSinceMs = performance.now();
  }

  recordChange(schoolId: string, topics: readonly Topic[]): void {
    const changeTimes = this.#changeTimesBySchool.get(schoolId) ?? new Map<Topic, number>();
    this.#changeTimesBySchool.set(schoolId, changeTimes);
    topics.forEach((topic) => changeTimes.set(topic, performance.now()));
  }

  /** Returns null if the recording does not cover the whole window. */
  listTopics(schoolId: string): Topic[] | null {
    const windowStartMs = performance.now() - RECENT_TOPICS_WINDOW_MS;
    if (this.#recordingSinceMs > windowStartMs) {
      return null;
    }
    return [...(this.#changeTimesBySchool.get(schoolId) ?? [])]
      .filter(([, changeTimeMs]) => changeTimeMs >= windowStartMs)
      .map(([topic]) => topic);
  }
}
