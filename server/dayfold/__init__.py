import zoneinfo

# An empty search path selects the locked `tzdata` package. The host's rules can be outdated.
zoneinfo.reset_tzpath(to=[])
