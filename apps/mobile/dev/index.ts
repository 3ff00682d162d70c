import "./global.css"
import { registerApp } from "../src/register-app"
import { createDeviceServices } from "../src/services/device-services"
import { getDevServerUrl } from "./server-url"

registerApp(createDeviceServices(getDevServerUrl()))
