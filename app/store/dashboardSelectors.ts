import { createSelector } from '@reduxjs/toolkit';

import { api } from '@/api';

export const selectDashboard = createSelector(
  [api.endpoints.getDashboard.select()],
  (query) => query.data,
);
