export interface FailedRequest {
  method: string;
  route: string;
  status: number;
}

export function startCrashReports(): void {}

export function noteFailedRequest(_request: FailedRequest): void {}
