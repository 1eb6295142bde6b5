# The iOS bundle identifier and the Android package name.
APPLICATION_ID = "app.holdall"
