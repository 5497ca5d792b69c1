"""Imports every model, so that `metadata` describes the whole database."""

import pairakeet.auth.models
import pairakeet.billing.models
import pairakeet.coach.models
import pairakeet.lessons.models
import pairakeet.partner.models
import pairakeet.rate_limits
import pairakeet.recordings.models
import pairakeet.sync.models
import pairakeet.users.models
from pairakeet.database import Base

metadata = Base.metadata
