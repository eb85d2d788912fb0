function isDueBefore(timer, other) {
  return (
    timer.dueTimeMs < other.dueTimeMs ||
    (timer.dueTimeMs === other.dueTimeMs && timer.order < other.order)
  );
}

/** Returns a binary min-heap of timers, ordered by `dueTimeMs` and then by insertion. */
export function createTimerQueue() {
  const heap = [];
  let insertionCount = 0;

  function setTimerAt(index, timer) {
    heap[index] = timer;
    timer.index = index;
  }

  /** Stores `timer` in the vacant slot `vacantIndex` and restores the heap order. */
  function fillVacancy(vacantIndex, timer) {
    let index = vacantIndex;
    while (index > 0 && isDueBefore(timer, heap[(index - 1) >> 1])) {
      setTimerAt(index, heap[(index - 1) >> 1]);
      index = (index - 1) >> 1;
    }
    while (2 * index + 1 < heap.length) {
      let child = 2 * index + 1;
      if (
        child + 1 < heap.length &&
        isDueBefore(heap[child + 1], heap[child])
      ) {
        child += 1;
      }
      if (!isDueBefore(heap[child], timer)) {
        break;
      }
      setTimerAt(index, heap[child]);
      index = child;
    }
    setTimerAt(index, timer);
  }

  return {
    addTimer(dueTimeMs, callback) {
      insertionCount += 1;
      const timer = {dueTimeMs, callback, order: insertionCount, index: 0};
      heap.push(timer);
      fillVacancy(heap.length - 1, timer);
      return timer;
    },

    /** Has no effect if `timer` is not in the queue. */
    removeTimer(timer) {
      if (heap[timer.index] !== timer) {
        return;
      }
      const lastTimer = heap.pop();
      if (lastTimer !== timer) {
        fillVacancy(timer.index, lastTimer);
      }
    },

    getEarliestTimer: () => heap[0],
    getTimerCount: () => heap.length,
  };
}
