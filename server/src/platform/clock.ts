/**
 * The one place where the server reads the time. It is the process's clock, which the job queue and
 * the rate limiter read too, so a test that moves it moves all three.
 */
export const currentTime = (): Date => new Date(Date.now());
