/** 10:00 on a Monday in the city. */
const START_TIME = '2027-03-15T06:00:00.000Z';

/** A clock that moves only when a test moves it. */
export class TestClock {
  private timeMs = Date.parse(START_TIME);

  now() {
    return new Date(this.timeMs);
  }

  advance(durationMs: number) {
    this.timeMs += durationMs;
  }

  setTime(instant = START_TIME) {
    this.timeMs = Date.parse(instant);
  }
}
