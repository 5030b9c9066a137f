from fastapi import APIRouter

from dayfold.auth import oauth_router

router = APIRouter()
router.include_router(oauth_router.router)
