export const refused = (attempt, code = 'notAllowed') =>
  expect(attempt).rejects.toMatchObject({ code });
