import type { TaskAppearance } from '../domain/appearance';
import { UNKNOWN_TASK_APPEARANCE } from '../domain/appearance';
import type { Task } from '../domain/schemas';
import { findById } from '../domain/tasks';
import { useAppStore } from './useAppStore';

/** Includes archived and deleted tasks. An imported event can refer to a task that has no record. */
export function useTask(taskId: string | undefined): Task | undefined {
  return useAppStore(state => findById(state.data.tasks, taskId));
}

export function useTaskAppearance(taskId: string): TaskAppearance {
  return useTask(taskId) ?? UNKNOWN_TASK_APPEARANCE;
}
