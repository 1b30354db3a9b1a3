from tests.post_fixtures import activity, editor, hide_post

__all__ = ["activity", "editor", "hide_post"]
