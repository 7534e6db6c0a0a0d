export interface HttpRequest {
    method: string;
    headers: Record<string, string>;
    body?: string;
    signal: AbortSignal;
}

export interface HttpResponse {
    status: number;
    headers: { get(name: string): string | null };
    text(): Promise<string>;
}

/** The part of `fetch` that the client uses. The platform's own `fetch` fits. */
export type Fetch = (url: string, request: HttpRequest) => Promise<HttpResponse>;

/** Runs `task` once after a delay, and gives the function that cancels it. */
export type Schedule = (task: () => void, delayMs: number) => () => void;

export const scheduleOnTimer: Schedule = (task, delayMs) => {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
};
