from wareboard.models.accounts import Account, AuthSession, Block, SignInCode
from wareboard.models.base import Base
from wareboard.models.media import Media, PendingFileDeletion
from wareboard.models.posts import Comment, IdempotencyKey, Like, Post, Save, Stage
from wareboard.models.rate_limits import RateLimitCounter
from wareboard.models.reports import Report, ReportStatus

__all__ = [
    "Account",
    "AuthSession",
    "Base",
    "Block",
    "Comment",
    "IdempotencyKey",
    "Like",
    "Media",
    "PendingFileDeletion",
    "Post",
    "RateLimitCounter",
    "Report",
    "ReportStatus",
    "Save",
    "SignInCode",
    "Stage",
]
