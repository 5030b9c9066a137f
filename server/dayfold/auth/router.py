from fastapi import APIRouter

from dayfold.auth import oauth_router, sign_in_router

router = APIRouter()
router.include_router(sign_in_router.router)
router.include_router(oauth_router.router)
