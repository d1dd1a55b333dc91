import { MediaConflictError, NoSpaceError } from '../backup-error';
import { describeFailure } from './describe-failure';

describe('describeFailure', () => {
  it('states how much more space is needed', () => {
    const { message } = describeFailure(new NoSpaceError(2e9, 5e8), 'import');

    expect(message).toContain('needs 1.5 GB more');
  });

  it('names the owner of a conflicting photo', () => {
    const { message } = describeFailure(new MediaConflictError('photo-1', 'Mug #1'), 'import');

    expect(message).toContain('“Mug #1”');
  });

  it('describes an unexpected error by its direction', () => {
    const { title } = describeFailure(new Error('no activity'), 'export');

    expect(title).toBe('The export didn’t finish');
  });
});
