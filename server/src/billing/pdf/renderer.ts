import {type ChildProcess, fork} from 'node:child_process';
import {once} from 'node:events';
import {SECOND_MS} from '@chalkspot/core/time';
import pLimit, {type LimitFunction} from 'p-limit';
import {HttpError} from '../../http/errors';
import type {PdfContent} from './content';

const RENDER_TIMEOUT_MS = 50 * SECOND_MS;
const IDLE_TIMEOUT_MS = 60 * SECOND_MS;
const MAX_WAITING_MEMBERS = 100;
const MAX_QUEUED_RENDERS_PER_MEMBER = 10;

export interface PdfRenderer {
  /** Queues `content` behind the other renders. Throws a 429 when the queue, or the member's share of it, is full. */
  renderPdf(memberId: string, content: PdfContent): Promise<Buffer>;
}

const countRenders = (queue: LimitFunction): number =>
  queue.activeCount + queue.pendingCount;

/** The process does not keep the server alive, and exits when the server does. */
const startRenderProcess = (): ChildProcess => {
  const child = fork(new URL('renderProcess.ts', import.meta.url), {
    cwd: new URL('.', import.meta.url),
    execArgv: [
      '--import=tsx',
      '--heap-growing-percent=20',
      '--max-semi-space-size=4',
      '--max-old-space-size=320',
    ],
    env: {...process.env, NODE_ENV: 'production'},
    serialization: 'advanced',
  });
  child.unref();
  child.channel?.unref();
  return child;
};

const requestRender = async (
  child: ChildProcess,
  content: PdfContent,
): Promise<Buffer> => {
  const controller = new AbortController();
  const abortRender = (exitCode: number | null, signal: string | null): void =>
    controller.abort(
      new Error(`The PDF render process exited with ${signal ?? exitCode}`),
    );
  const timeout = setTimeout(() => child.kill(), RENDER_TIMEOUT_MS);
  child.once('exit', abortRender);
  try {
    child.send(content);
    const [pdf] = await once(child, 'message', {signal: controller.signal});
    return pdf;
  } finally {
    clearTimeout(timeout);
    child.off('exit', abortRender);
  }
};

/**
 * Renders in a child process, because layout is synchronous and would block the
 * event loop. The process starts on demand and ends when idle, which frees its memory.
 */
export const createPdfRenderer = (): PdfRenderer => {
  const runSerially = pLimit(1);
  // Each member has one render in the shared queue at a time, so members take turns.
  const queueByMemberId = new Map<string, LimitFunction>();
  let child: ChildProcess | undefined;
  let idleTimeout: NodeJS.Timeout | undefined;

  const renderInChild = async (content: PdfContent): Promise<Buffer> => {
    clearTimeout(idleTimeout);
    if (!child?.connected || child.killed) {
      child = startRenderProcess();
    }
    const pdf = await requestRender(child, content);
    idleTimeout = setTimeout(() => child?.kill(), IDLE_TIMEOUT_MS).unref();
    return pdf;
  };

  return {
    renderPdf: async (memberId, content) => {
      const memberQueue = queueByMemberId.get(memberId) ?? pLimit(1);
      if (
        queueByMemberId.size >= MAX_WAITING_MEMBERS ||
        countRenders(memberQueue) >= MAX_QUEUED_RENDERS_PER_MEMBER
      ) {
        throw new HttpError(
          429,
          'too_many_pdfs',
          'We’re preparing a lot of PDFs. Please try again in a minute.',
        );
      }
      queueByMemberId.set(memberId, memberQueue);
      return memberQueue(() =>
        runSerially(renderInChild, content).finally(() => {
          if (memberQueue.pendingCount === 0) {
            queueByMemberId.delete(memberId);
          }
        }),
      );
    },
  };
};
