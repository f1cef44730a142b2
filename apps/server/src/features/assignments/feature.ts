import type { Feature } from '../../feature.ts';
import { downloadSubmissionsHandler } from './archive-handler.ts';
import {
  markAssignmentReadHandler,
  submitWorkHandler,
  untickWorkHandler,
} from './family-handlers.ts';
import { getAssignmentColumnHandler } from './grading-handler.ts';
import {
  getAssignmentHandler,
  listAssignmentsHandler,
  listNextLessonsHandler,
} from './read-handlers.ts';
import { listStudentAssignmentsHandler } from './student-work.ts';
import {
  createAssignmentHandler,
  deleteAssignmentHandler,
  editAssignmentHandler,
  remindMissingStudentsHandler,
} from './write-handlers.ts';

export const assignmentsFeature: Feature = {
  handlers: [
    listAssignmentsHandler,
    listStudentAssignmentsHandler,
    getAssignmentHandler,
    listNextLessonsHandler,
    createAssignmentHandler,
    editAssignmentHandler,
    deleteAssignmentHandler,
    remindMissingStudentsHandler,
    submitWorkHandler,
    untickWorkHandler,
    markAssignmentReadHandler,
    getAssignmentColumnHandler,
    downloadSubmissionsHandler,
  ],
};
