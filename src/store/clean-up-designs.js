import { findReferencedRecords } from '../domain/jobs/find-referenced-records';
import {
  listStoredDesignIds,
  removeDesignFiles,
} from '../storage/design-files';
import { selectCandidateIds } from './candidates-slice';
import { writeChanges } from './commit-data';
import { selectData } from './data-slice';
import { selectDesignById } from './job-list-selectors';
import { selectUnreadableTables } from './session-slice';
import { selectWorkingJob } from './working-job-selectors';

function filterByIds(records, ids) {
  const isReferenced = record => ids.has(record.id);
  return records.every(isReferenced) ? records : records.filter(isReferenced);
}

function getReferencedTables(state) {
  const data = selectData(state);
  const jobs = data.jobs.concat(
    data.unsavedJobs,
    selectWorkingJob(state) ?? [],
  );
  const { designIds, reportIds } = findReferencedRecords(jobs, data);
  return {
    reports: filterByIds(data.reports, reportIds),
    designs: filterByIds(data.designs, designIds),
  };
}

function isDesignInUse(state, designId) {
  return (
    selectDesignById(state, designId) !== null ||
    selectCandidateIds(state).includes(designId)
  );
}

/**
 * Deletes the reports, designs and files that no saved job, working copy or
 * candidate refers to. It does nothing while a table is unreadable, because that
 * table may hold references.
 */
export const cleanUpDesigns =
  () =>
  async (dispatch, getState, { files }) => {
    if (selectUnreadableTables(getState()).length > 0) {
      return;
    }
    try {
      const storedDesignIds = await listStoredDesignIds(files);
      dispatch(writeChanges(getReferencedTables(getState())));
      for (const designId of storedDesignIds) {
        if (!isDesignInUse(getState(), designId)) {
          await removeDesignFiles(files, designId);
        }
      }
    } catch {
      // Unreferenced data is harmless, and the next clean-up deletes it.
    }
  };
