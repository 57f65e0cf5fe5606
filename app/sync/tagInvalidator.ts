import type { CacheTag } from '@/api';

// One database transaction sends several events within a few milliseconds.
const BATCH_DELAY_MS = 10;
const COOLDOWN_MS = 500;

export interface TagInvalidator {
  invalidateTags: (tags: readonly CacheTag[]) => void;
  stop: () => void;
}

/** Coalesces invalidations: the first is prompt, and a burst then flushes once per cooldown. */
export function createTagInvalidator(onFlush: (tags: CacheTag[]) => void): TagInvalidator {
  const pendingTags = new Set<CacheTag>();
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  function flushTags(): void {
    flushTimer = undefined;
    if (pendingTags.size > 0) {
      const tags = [...pendingTags];
      pendingTags.clear();
      flushTimer = setTimeout(flushTags, COOLDOWN_MS);
      onFlush(tags);
    }
  }

  return {
    invalidateTags: (tags) => {
      tags.forEach((tag) => pendingTags.add(tag));
      flushTimer ??= setTimeout(flushTags, BATCH_DELAY_MS);
    },
    stop: () => clearTimeout(flushTimer),
  };
}
