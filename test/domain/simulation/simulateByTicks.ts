function createElementState(model) {
  return {
    model,
    /** The remaining work of each part, the oldest first. */
    parts: [],
    finishedCount: 0,
    stopClockMs: 0,
    timeStopMs: 0,
    partStopMs: 0,
    times: {
      workingMs: 0,
      blockedMs: 0,
      idleMs: 0,
      plannedStopMs: 0,
      failedMs: 0,
    },
  };
}

function isFailed({ model }, nowMs) {
  return model.failures.some(
    ({ startMs, endMs }) => startMs <= nowMs && nowMs < endMs,
  );
}

function canAcceptPart(element, nowMs) {
  return (
    element.parts.length < element.model.slotCount &&
    element.timeStopMs + element.partStopMs === 0 &&
    !isFailed(element, nowMs)
  );
}

/** Moves parts until none can move. Returns the number that left the line. */
function moveParts(elements, nowMs) {
  let producedCount = 0;
  let hasMoved = true;
  while (hasMoved) {
    hasMoved = false;
    for (let index = 0; index <= elements.length; index += 1) {
      const [source, target] = [elements[index - 1], elements[index]];
      const canLeave =
        !source || (source.parts[0] === 0 && !isFailed(source, nowMs));
      if (canLeave && (!target || canAcceptPart(target, nowMs))) {
        source?.parts.shift();
        target?.parts.push(target.model.durationMs);
        producedCount += target ? 0 : 1;
        hasMoved = true;
      }
    }
  }
  return producedCount;
}

function sumDueStops(stops, counter) {
  return stops
    .filter(stop => counter % stop.interval === 0)
    .reduce((totalMs, stop) => totalMs + stop.durationMs, 0);
}

function workOneTick(element) {
  const { model, parts, times } = element;
  times.idleMs += model.slotCount - parts.length;
  parts.forEach((remainingMs, index) => {
    times[remainingMs > 0 ? 'workingMs' : 'blockedMs'] += 1;
    parts[index] = Math.max(0, remainingMs - 1);
    if (remainingMs === 1) {
      element.finishedCount += 1;
      element.partStopMs += sumDueStops(model.partStops, element.finishedCount);
    }
  });
}

function advanceOneTick(element, nowMs) {
  const { model, times } = element;
  if (isFailed(element, nowMs)) {
    times.failedMs += model.slotCount;
  } else if (element.timeStopMs + element.partStopMs > 0) {
    times.plannedStopMs += model.slotCount;
    element.partStopMs -= element.timeStopMs > 0 ? 0 : 1;
  } else {
    workOneTick(element);
  }
  if (element.timeStopMs > 0) {
    element.timeStopMs -= 1;
  } else {
    element.stopClockMs += 1;
    element.timeStopMs = sumDueStops(model.timeStops, element.stopClockMs);
  }
}

/** A second implementation of the simulation rules, which steps through every millisecond. */
export function simulateByTicks({ periodMs, elements: models }) {
  const elements = models.map(createElementState);
  let partsProduced = moveParts(elements, 0);
  for (let nowMs = 0; nowMs < periodMs; nowMs += 1) {
    elements.forEach(element => advanceOneTick(element, nowMs));
    partsProduced += moveParts(elements, nowMs + 1);
  }
  return {
    partsProduced,
    stateTimes: elements
      .filter(({ model }) => model.kind === 'process')
      .map(element => element.times),
  };
}
