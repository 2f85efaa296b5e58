export { createBoard } from './createBoard';
export { deleteBoard } from './deleteBoard';
export { updateBoard } from './updateBoard';
