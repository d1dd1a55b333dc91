import { ApiError } from '@/lib/api/api-error';
import type { FeedApi } from '@/lib/api/feed-api';
import type { NetworkMonitor } from '@/lib/services/community-services';

export type RequestMethod = Exclude<keyof FeedApi, 'getMediaSource' | 'subscribeToPosts'>;

interface RecordedCall {
  method: RequestMethod;
  accountId: string | null;
}

/** Wraps one request. `sendRequest` applies it to the server and returns the response. */
type Interceptor = <Result>(sendRequest: () => Promise<Result>) => Promise<Result>;

function createServerError(): ApiError {
  return new ApiError('internal_error', 'simulated server failure');
}

/** The connection between the app and `FakeFeedServer`, with switches for latency and failure. */
export class FakeNetwork implements NetworkMonitor {
  latencyMs = 0;
  /** While true, every request gets 'internal_error'. */
  isFailing = false;
  /** The requests that were sent while online, oldest first. */
  readonly calls: RecordedCall[] = [];
  private hasConnection = true;
  private readonly listeners = new Set<() => void>();
  private readonly errorByMethod = new Map<RequestMethod, ApiError>();
  private readonly interceptorsByMethod = new Map<RequestMethod, Interceptor[]>();

  isOnline = (): boolean => this.hasConnection;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setOnline(isOnline: boolean): void {
    if (this.hasConnection === isOnline) return;
    this.hasConnection = isOnline;
    for (const listener of [...this.listeners]) listener();
  }

  countCalls(method: RequestMethod): number {
    return this.calls.filter((call) => call.method === method).length;
  }

  /** Rejects every call of `method` with `error`, until the returned function is called. */
  failAll(method: RequestMethod, error = createServerError()): () => void {
    this.errorByMethod.set(method, error);
    return () => this.errorByMethod.delete(method);
  }

  /** Rejects the next call of `method` with `error`, without applying it. */
  failNext(method: RequestMethod, error = createServerError()): void {
    this.interceptNext(method, () => Promise.reject(error));
  }

  /** Applies the next call of `method`, then rejects it with 'no_response'. */
  loseNextResponse(method: RequestMethod): void {
    this.interceptNext(method, async (sendRequest) => {
      await sendRequest();
      throw new ApiError('no_response', `simulated loss of the response to ${method}`);
    });
  }

  /**
   * Applies the next call of `method`, and withholds its response until the returned function is
   * called. An error passed to that function replaces the response.
   */
  holdNextResponse(method: RequestMethod): (error?: ApiError) => void {
    let releaseResponse: (error?: ApiError) => void;
    const release = new Promise<ApiError | undefined>((resolve) => (releaseResponse = resolve));
    this.interceptNext(method, (sendRequest) =>
      sendRequest().finally(async () => {
        const error = await release;
        if (error) throw error;
      }),
    );
    return (error) => releaseResponse(error);
  }

  async sendRequest<Result>(
    call: RecordedCall,
    handleRequest: () => Result | Promise<Result>,
  ): Promise<Result> {
    if (this.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    if (!this.hasConnection) throw new ApiError('no_response', `${call.method} called offline`);
    this.calls.push(call);
    const error = this.isFailing ? createServerError() : this.errorByMethod.get(call.method);
    if (error) throw error;
    const interceptor = this.interceptorsByMethod.get(call.method)?.shift();
    return interceptor ? interceptor(async () => handleRequest()) : handleRequest();
  }

  private interceptNext(method: RequestMethod, interceptor: Interceptor): void {
    const interceptors = this.interceptorsByMethod.get(method) ?? [];
    this.interceptorsByMethod.set(method, [...interceptors, interceptor]);
  }
}
