import type { LocationResult, LocationService } from "../../src/services/location"

export class FakeLocationService implements LocationService {
  requestCount = 0

  constructor(private readonly result: LocationResult | Error = { status: "denied" }) {}

  getCurrentPosition = async () => {
    this.requestCount += 1
    if (this.result instanceof Error) throw this.result
    return this.result
  }
}
