import "./src/global.css"
import { registerApp } from "./src/register-app"
import { createDeviceServices } from "./src/services/device-services"
import { getServerUrl } from "./src/services/server-url"

registerApp(createDeviceServices(getServerUrl()))
