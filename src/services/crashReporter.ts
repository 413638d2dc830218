export interface CrashReporter {
  setMemberId(memberId: string | null): void;
  reportError(error: unknown): void;
}
