import "./global.css"
import { registerApp } from "../src/register-app"
import { createDeviceServices } from "../src/services/device-services"
import { FakeBillingService } from "./fake-billing-service"
import { getDevServerUrl } from "./server-url"

const services = createDeviceServices(getDevServerUrl())

registerApp({ ...services, createBillingService: (api) => new FakeBillingService(api, services) })
