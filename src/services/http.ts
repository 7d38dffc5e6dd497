import { create, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { errorBody, errors, Refusal, refusal } from '@standmark/domain';

export const TIMEOUT_MS = 15_000;

/** No answer from our API: no link, a timeout, an overload, or a proxy or portal in the way. */
export class Unreachable extends Error {}

export type HttpRequest = AxiosRequestConfig & { token?: string };
export type Http = ReturnType<typeof createHttp>;

function parseErrorBody({ data }: AxiosResponse) {
  try {
    const isBinary = data instanceof ArrayBuffer || data instanceof Uint8Array;
    return errorBody.parse(isBinary ? JSON.parse(new TextDecoder().decode(data)) : data);
  } catch {
    return undefined;
  }
}

function failureOf(response: AxiosResponse) {
  const { status } = response;
  const body = parseErrorBody(response);
  // Gateways answer in JSON too, but not with our codes. A newer server may have more rules.
  if (body && (body.code in errors || status === 409 || status === 422))
    return new Refusal(status, body);
  // What is too large for a proxy will be so next time too.
  return status === 413 ? refusal('too_large') : new Unreachable(`Status ${status}`);
}

/** Whether sending the same again cannot help. */
export const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal && [400, 403, 404, 409, 413, 422].includes(error.status);

export function createHttp(baseURL: string, timeout = TIMEOUT_MS) {
  const client = create({ baseURL, timeout, validateStatus: null });

  /** Resolves on success; rejects with a Refusal or with Unreachable. */
  async function call<Body>({ token, ...request }: HttpRequest) {
    const headers = { ...request.headers, ...(token && { authorization: `Bearer ${token}` }) };
    const response = await client.request<Body>({ ...request, headers }).catch((cause: Error) => {
      throw new Unreachable(cause.message);
    });
    if (response.status >= 300) throw failureOf(response);
    return response;
  }

  /** For files, which may take any time as long as they move. */
  async function transfer<Body>(request: HttpRequest, stallMs = timeout) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    let stall = setTimeout(abort, stallMs);
    const noting =
      <Event>(listener?: (event: Event) => void) =>
      (event: Event) => {
        clearTimeout(stall);
        stall = setTimeout(abort, stallMs);
        listener?.(event);
      };
    request.signal?.addEventListener?.('abort', abort);
    try {
      return await call<Body>({
        ...request,
        timeout: 0,
        signal: controller.signal,
        onUploadProgress: noting(request.onUploadProgress),
        onDownloadProgress: noting(request.onDownloadProgress),
      });
    } finally {
      clearTimeout(stall);
    }
  }

  return { call, transfer };
}
