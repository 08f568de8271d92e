interface Line {
  running: number;
  waiting: (() => void)[];
}

/**
 * Runs at most `atOnce` jobs with the same key, and the others in the order of their arrival.
 * A line for each household in front of something scarce keeps one of them from taking all of it.
 */
export function takingTurns(atOnce: number) {
  const lines = new Map<string, Line>();

  return async <Result>(key: string, job: () => Promise<Result>) => {
    const line = lines.get(key) ?? { running: 0, waiting: [] };
    lines.set(key, line);
    if (line.running < atOnce) line.running++;
    else await new Promise<void>((start) => line.waiting.push(start));
    try {
      return await job();
    } finally {
      const startNext = line.waiting.shift();
      if (startNext) startNext();
      else if (--line.running === 0) lines.delete(key);
    }
  };
}
