// One suite, run against both implementations of FeedApi. The HTTP run needs PostgreSQL.
import { describeAccountContract } from './account-contract';
import { ContractContext, startFakeBackend, startHttpBackend } from './contract-context';
import { describeInteractionContract } from './interaction-contract';
import { describeLiveUpdateContract } from './live-update-contract';
import { describeModerationContract } from './moderation-contract';
import { describePostContract } from './post-contract';

describe.each([
  ['FakeFeedApi', startFakeBackend],
  ['HttpFeedApi', startHttpBackend],
])('%s', (_name, startBackend) => {
  const context = new ContractContext();
  beforeAll(async () => {
    context.backend = await startBackend();
  });
  afterAll(() => context.backend?.stop());

  describeAccountContract(context);
  describePostContract(context);
  describeInteractionContract(context);
  describeModerationContract(context);
  describeLiveUpdateContract(context);
});
