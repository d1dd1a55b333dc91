import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useNotebook, type Notebook } from '@/lib/notebook/notebook-context';
import { flushPendingEdits } from '@/lib/notebook/pending-edits';

import type { BackupStep, BackupTask } from './backup-task';

export interface BackupProgress {
  step: BackupStep;
  /** The completed part of `step`, as a whole number. */
  percent: number;
}

export interface RunningTask {
  progress: BackupProgress;
  isCanceling: boolean;
  cancelTask: () => void;
}

export interface BackupTaskState<Variables, Result> {
  startTask: (variables: Variables) => void;
  /** Clears `result` and `error`. */
  reset: () => void;
  /** True from `startTask` until the task settles, including while a picker is open. */
  isPending: boolean;
  /** Null until the task reports its first step, and after it settles. */
  running: RunningTask | null;
  result: Result | undefined;
  error: Error | null;
}

/** Runs `runTask` with progress and cancellation. Unmounting cancels it. */
export function useBackupTask<Variables, Result>(
  runTask: (task: Notebook & BackupTask, variables: Variables) => Promise<Result>,
): BackupTaskState<Variables, Result> {
  const notebook = useNotebook();
  const controllerRef = useRef<AbortController>(null);
  // Primitive values, so that an event that changes neither causes no render.
  const [step, setStep] = useState<BackupStep | null>(null);
  const [percent, setPercent] = useState(0);
  const [isCanceling, setIsCanceling] = useState(false);

  function reportProgress(currentStep: BackupStep, fraction: number): void {
    setStep(currentStep);
    setPercent(Math.floor(fraction * 100));
  }

  const { mutate, reset, isPending, data, error } = useMutation({
    mutationFn: async ({ variables, signal }: { variables: Variables; signal: AbortSignal }) => {
      await flushPendingEdits();
      return runTask({ ...notebook, signal, onProgress: reportProgress }, variables);
    },
    onSettled: () => {
      controllerRef.current = null;
    },
    // A result can hold every record of a backup.
    gcTime: 0,
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  function startTask(variables: Variables): void {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setStep(null);
    setIsCanceling(false);
    mutate({ variables, signal: controllerRef.current.signal });
  }

  function cancelTask(): void {
    setIsCanceling(true);
    controllerRef.current?.abort();
  }

  const running =
    isPending && step ? { progress: { step, percent }, isCanceling, cancelTask } : null;
  return { startTask, reset, isPending, running, result: data, error };
}
