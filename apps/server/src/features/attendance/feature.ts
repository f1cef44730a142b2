import type { Feature } from '../../feature.ts';
import { getClassAttendanceHandler, getCourseAttendanceHandler } from './staff-handlers.ts';
import {
  getStudentAttendanceHandler,
  listAttendanceDaysHandler,
  listSubjectAttendanceHandler,
} from './student-handlers.ts';

export const attendanceFeature: Feature = {
  handlers: [
    getStudentAttendanceHandler,
    listAttendanceDaysHandler,
    listSubjectAttendanceHandler,
    getClassAttendanceHandler,
    getCourseAttendanceHandler,
  ],
};
