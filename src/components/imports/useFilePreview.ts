import { useEffect, useRef, useState } from 'react';
import {
  importLimits,
  MEGABYTE,
  overUploadLimit,
  refusal,
  type ImportKind,
} from '@standmark/domain';
import { Unreachable } from '@services/http';
import { pickFile, type PickedFile } from '@services/pickFile';
import { services } from '@store/services';
import { online } from '@store/session';

interface State<Preview> {
  file?: PickedFile;
  /** While busy: how much of the file has been sent, from 0 to 1. */
  sent?: number;
  preview?: Preview;
  error?: unknown;
}

/** Picks a file and has the server read it. */
export function useFilePreview<Preview extends object>(kind: ImportKind) {
  const [state, setState] = useState<State<Preview>>({});
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  async function upload(file: PickedFile, epsg: string | undefined, signal: AbortSignal) {
    if (file.bytes > importLimits.uploadMb[kind] * MEGABYTE)
      throw refusal('too_large', { message: overUploadLimit(kind) });
    const form = new FormData();
    if (epsg) form.append('epsg', epsg);
    form.append('file', file.part);
    const { data } = await online((_api, token) =>
      services().http.transfer<Preview>(
        {
          method: 'POST',
          url: `/imports/${kind}`,
          headers: { 'content-type': 'multipart/form-data' },
          data: form,
          token,
          signal,
          onUploadProgress: ({ progress: sent = 0 }) =>
            setState((now) => (now.sent === undefined ? now : { ...now, sent })),
        },
        importLimits.waitMs,
      ),
    );
    if (typeof data !== 'object') throw new Unreachable('The answer is not a preview');
    return data;
  }

  async function read(file: PickedFile, epsg?: string) {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    setState({ file, sent: 0 });
    const outcome = await upload(file, epsg, signal).then(
      (preview) => ({ preview }),
      (error: unknown) => ({ error }),
    );
    if (!signal.aborted) setState({ file, ...outcome });
  }

  return {
    ...state,
    pick: () =>
      pickFile().then(
        (file) => file && read(file),
        (error: unknown) => setState({ error }),
      ),
    readIn: (epsg: string) => state.file && read(state.file, epsg),
    reset() {
      running.current?.abort();
      setState({});
    },
  };
}

export type FileReading = ReturnType<typeof useFilePreview>;
