import type { Feature } from '../../feature.ts';
import { addGradesHandler, createAssessmentHandler } from './create-handlers.ts';
import { deleteAssessmentHandler, deleteGradesHandler } from './delete-handlers.ts';
import { editAssessmentHandler } from './edit-handler.ts';
import { getGradebookHandler, getGradedCourseHandler } from './gradebook.ts';
import { getGradeScaleHandler, getStudentGradesHandler } from './student-grades.ts';

export const gradesFeature: Feature = {
  handlers: [
    getStudentGradesHandler,
    getGradeScaleHandler,
    getGradedCourseHandler,
    getGradebookHandler,
    createAssessmentHandler,
    addGradesHandler,
    editAssessmentHandler,
    deleteGradesHandler,
    deleteAssessmentHandler,
  ],
};
