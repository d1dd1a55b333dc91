// Short names for the types that `npm run api:generate` derives from server/openapi.json.
import type { components, operations } from './schema.generated';

type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type AccountUpdate = Schemas['AccountUpdate'];
export type Comment = Schemas['Comment'];
export type CommentPage = Schemas['CommentPage'];
export type ErrorCode = Schemas['ErrorCode'];
export type LikeState = Schemas['LikeState'];
export type MediaSize = Schemas['MediaSize'];
export type ModerationItem = Schemas['ModerationItem'];
export type ModerationPage = Schemas['ModerationPage'];
export type NewPost = Schemas['NewPost'];
export type Photo = Schemas['Photo'];
export type Post = Schemas['Post'];
export type PostEvent = Schemas['PostEvent'];
export type PostEventName = Schemas['PostEventName'];
export type PostPage = Schemas['PostPage'];
export type ProcessDetails = Schemas['ProcessDetails'];
export type ProcessLayer = Schemas['ProcessLayer'];
export type Profile = Schemas['Profile'];
export type ProfilePage = Schemas['ProfilePage'];
export type SignInResult = Schemas['Session'];
export type SocketAuth = Schemas['SocketAuth'];
export type UploadedMedia = Schemas['UploadedMedia'];

export type PageQuery = NonNullable<operations['listComments']['parameters']['query']>;
export type PostQuery = NonNullable<operations['listPosts']['parameters']['query']>;
