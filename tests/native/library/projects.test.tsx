import { fireEvent, screen } from '@testing-library/react-native';
import LocalProjectsScreen from '@/features/projects/screens/LocalProjectsScreen';
import { deleteProject } from '@/services/projects/deleteProject';
import { addProject, listProjects } from '@/services/projects/projectList';
import { wait } from '@/services/wait';
import { press } from '../press';
import { renderInApp } from '../render';

test('a project is renamed, and deleted only after a question', async () => {
  const services = { boards: { forget: jest.fn() }, media: { removeProject: jest.fn() } };
  await addProject('first', 'Fractions');
  renderInApp(LocalProjectsScreen, { services });

  await press('More actions for Fractions');
  expect(screen.queryByText('Upload')).toBeNull();
  await press('Rename');
  fireEvent.changeText(screen.getByDisplayValue('Fractions'), ' Decimals ');
  await press('Save');

  await press('More actions for Decimals');
  await press('Delete');
  await screen.findByText('Delete “Decimals”?');
  expect(await listProjects()).toMatchObject([{ name: 'Decimals' }]);

  await press('Delete');
  await screen.findByText('No projects yet');
  expect(services.boards.forget).toHaveBeenCalledWith({ kind: 'project', id: 'first' });
  expect(services.media.removeProject).toHaveBeenCalledWith('first');
});

test.each([
  ['uploading', ['deleteBoard']],
  ['listed', []],
])(
  'deleting a project that never heard its upload finish, with its board %s, calls %j',
  async (listing, expected) => {
    const services = {
      boards: { forget: jest.fn() },
      media: { removeProject: jest.fn() },
      database: { get: async () => ({ listing }) },
      server: { call: jest.fn(async () => null) },
    };
    const uploads = { ana: { boardId: 'board', sentUpTo: null } };
    await deleteProject(services, { id: 'first', uploads }, 'ana');
    await wait(0);
    expect(services.server.call.mock.calls.map(([{ name }]) => name)).toEqual(expected);
  },
);
