import { create } from 'zustand';

/** Trouble from the background, such as a refused change. It shows as a banner until dismissed. */
export const useNotices = create<{ problems: Error[] }>(() => ({ problems: [] }));

export function addNotice(problem: Error) {
  useNotices.setState(({ problems }) => ({
    problems: [...problems.filter(({ message }) => message !== problem.message), problem],
  }));
}

export function dismissNotice(problem: Error) {
  useNotices.setState(({ problems }) => ({
    problems: problems.filter((each) => each !== problem),
  }));
}
