import { fireEvent, screen } from '@testing-library/react-native';
import LocalProjectsScreen from '@/features/projects/screens/LocalProjectsScreen';
import { addProject, listProjects } from '@/services/projects/projectList';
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
