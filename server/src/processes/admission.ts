import { refusal } from '@standmark/domain';
import pLimit from 'p-limit';

/** Processes take a core and memory each. Files that are arriving or waiting take only disk. */
export const atOnce = { processes: 2, files: 24, filesPerCompany: 8 };

export function createAdmission() {
  const companies: string[] = [];
  return {
    inTurn: pLimit(atOnce.processes),

    /** Runs `work` if there is room for one more file of this company. */
    async admit<Result>(companyId: string, work: () => Promise<Result>) {
      const own = companies.filter((id) => id === companyId);
      if (own.length >= atOnce.filesPerCompany || companies.length >= atOnce.files)
        throw refusal('too_many_requests', {
          message: 'The server is busy with other files. Try again in a moment',
        });
      companies.push(companyId);
      try {
        return await work();
      } finally {
        companies.splice(companies.indexOf(companyId), 1);
      }
    },
  };
}
