import { beforeAll, describe, expect, test } from "vitest"

import {
  createAddressCsv,
  importAddressFile,
  searchAddresses,
  searchPlaces,
} from "../../test/addresses"
import { createAuthenticatedClient, requireSuccess, type TestClient } from "../../test/client"
import { createProperty } from "../../test/records"

let client: TestClient

beforeAll(async () => {
  client = await createAuthenticatedClient("field")
  await importAddressFile(
    createAddressCsv(
      "-71.1000,42.3700,795,Massachusetts Ave,,Cambridge,,MA,02139,,",
      "-71.1010,42.3710,12,Inman St,,Cambridge,,MA,02139,,",
      "-71.1011,42.3711,12-A,Inman St,,Cambridge,,MA,02139,,",
      "-71.1030,42.3730,20,Inman St,,Cambridge,,MA,02139,,",
      "-71.1040,42.3740,90,Inman St,,Cambridge,,MA,02139,,",
      "-71.1041,42.3741,90-1/2,Inman St,,Cambridge,,MA,02139,,",
      "-71.1200,42.3730,7,Mt Auburn St,,Cambridge,,MA,02138,,",
      "-71.0900,42.3660,30,Broadway,,Cambridge,,MA,02142,,",
      "-71.0800,42.3660,4,North First St,,Cambridge,,MA,02141,,",
      "-71.0850,42.3620,100,Main St,,Cambridge,,MA,02142,,",
      "-75.3900,39.9200,100,Main St,,Media,,PA,19063,,",
      "-104.9900,39.7400,100,Main St,,Denver,,CO,80202,,",
    ),
  )
})

describe("imported addresses", () => {
  test.each([
    ["795 Massachusetts Ave, Cambridge, MA 02139", "795 Massachusetts Ave, Cambridge, MA 02139"],
    ["795 MASSACHUSETTS AVENUE CAMBRIDGE MA", "795 Massachusetts Ave, Cambridge, MA 02139"],
    ["795 mass", "795 Massachusetts Ave, Cambridge, MA 02139"],
    ["795 m", "795 Massachusetts Ave, Cambridge, MA 02139"],
    ["795", "795 Massachusetts Ave, Cambridge, MA 02139"],
    ["795 Massachusets Ave", "795 Massachusetts Ave, Cambridge, MA 02139"],
    ["795 masach", "795 Massachusetts Ave, Cambridge, MA 02139"],
    ["12 Imnan St", "12 Inman St, Cambridge, MA 02139"],
    ["12 Inman Stret Cambridge", "12 Inman St, Cambridge, MA 02139"],
    ["12 Inman St, Cambrige, MA 021", "12 Inman St, Cambridge, MA 02139"],
    ["12a inman", "12-A Inman St, Cambridge, MA 02139"],
    ["90 1/2 Inman St", "90-1/2 Inman St, Cambridge, MA 02139"],
    ["90 Inman St", "90 Inman St, Cambridge, MA 02139"],
    ["12 inman st apt 2b", "12 Inman St Apt 2B, Cambridge, MA 02139"],
    ["12 inman st apt", "12 Inman St, Cambridge, MA 02139"],
    ["7 Mount Auburn Street", "7 Mt Auburn St, Cambridge, MA 02138"],
    ["4 n 1st st", "4 North First St, Cambridge, MA 02141"],
    ["4 nroth 1st st", "4 North First St, Cambridge, MA 02141"],
    ["4 n 1ts st", "4 North First St, Cambridge, MA 02141"],
    ["7 Mh Auburn St", "7 Mt Auburn St, Cambridge, MA 02138"],
    ["30 broadway cambridge ma", "30 Broadway, Cambridge, MA 02142"],
    ["100 Main St, Denver", "100 Main St, Denver, CO 80202"],
    ["100 Main St 19063", "100 Main St, Media, PA 19063"],
  ])("suggests first for %j: %s", async (text, expectedAddress) => {
    const [firstAddress] = await searchAddresses(client, text)

    expect(firstAddress).toBe(expectedAddress)
  })

  test("gives an address point its exact position", async () => {
    const [place] = await searchPlaces(client, "12 Inman St")

    expect(place).toMatchObject({
      lat: 42.371,
      lng: -71.101,
      locationPrecision: "address",
      postalCode: "02139",
    })
  })

  test("places an unknown house between its neighbors", async () => {
    const [place] = await searchPlaces(client, "55 Inman St")

    expect(place).toMatchObject({ lat: expect.closeTo(42.3735, 5), locationPrecision: "street" })
  })

  test("suggests streets for text without a house number", async () => {
    const places = await searchPlaces(client, "inm")

    expect(places).toMatchObject([{ kind: "street", address: "Inman St, Cambridge, MA 02139" }])
  })

  test("lists an address once although the ZIP data also completes it", async () => {
    const addresses = await searchAddresses(client, "20 Inman Street, Cambridge, MA 02139")

    expect(addresses).toEqual(["20 Inman St, Cambridge, MA 02139"])
  })

  test("does not offer a known street in its town's other ZIP codes", async () => {
    const addresses = await searchAddresses(client, "55 Inman St, Cambridge, MA")

    expect(addresses).toEqual(["55 Inman St, Cambridge, MA 02139"])
  })

  test("ranks the address near the company's properties first", async () => {
    const mediaClient = await createAuthenticatedClient("field")
    await createProperty(mediaClient, { address: "418 Orchard Lane, Media, PA 19063" })

    const addresses = await searchAddresses(mediaClient, "100 main")

    expect(addresses.map((address) => address.split(", ")[1])).toEqual([
      "Media",
      "Cambridge",
      "Denver",
    ])
  })
})

describe("the company's own data", () => {
  test("offers an existing address as its property", async () => {
    const ownClient = await createAuthenticatedClient("field")
    const property = await createProperty(ownClient, { address: "20 Inman Street, Cambridge" })

    const places = await searchPlaces(ownClient, "20 inman st cambridge ma 02139")

    expect(places).toMatchObject([{ kind: "property", propertyId: property.id }])
  })

  test("suggests a new house on the street of a property", async () => {
    const ownClient = await createAuthenticatedClient("field")
    await createProperty(ownClient, { address: "227 West Baltimore Avenue, Media, PA 19063" })

    const [firstAddress] = await searchAddresses(ownClient, "231 baltimroe")

    expect(firstAddress).toBe("231 West Baltimore Avenue, Media, PA 19063")
  })

  test("stops suggesting a street once its only property is corrected", async () => {
    const ownClient = await createAuthenticatedClient("field")
    const property = await createProperty(ownClient, { address: "5 Quary Road, Media, PA 19063" })

    await requireSuccess(
      ownClient.patch(`/properties/${property.id}`, { address: "5 Quarry Road, Media, PA 19063" }),
    )

    expect(await searchAddresses(ownClient, "7 quar")).toEqual(["7 Quarry Road, Media, PA 19063"])
  })

  test("never suggests another company's property or street", async () => {
    await createProperty(await createAuthenticatedClient("field"), {
      address: "9 Hidden Hollow Road, Media, PA 19063",
    })

    expect(await searchPlaces(client, "9 hidden holl")).toEqual([])
  })
})

describe("the bundled ZIP codes", () => {
  test.each([
    ["418 orchard lane 19063", "418 Orchard Lane, Media, PA 19063"],
    ["418 Orchard Lane, Media, PA", "418 Orchard Lane, Media, PA 19063"],
    ["418 orchard ln walingford pa", "418 Orchard Ln, Wallingford, PA 19086"],
    ["418 Orchard Lane, Swarthm", "418 Orchard Lane, Swarthmore, PA 19081"],
    ["418 Orchard Lane, Philadelphia, PA 1913", "418 Orchard Lane, Philadelphia, PA 19130"],
    ["12 Kingsway Denver CO 80202", "12 Kingsway, Denver, CO 80202"],
  ])("complete %j as %s", async (text, expectedAddress) => {
    const [place] = await searchPlaces(client, text)

    expect(place).toMatchObject({ address: expectedAddress, locationPrecision: "postalCode" })
  })

  test("complete a street with the company's own town before it has a property", async () => {
    const admin = await createAuthenticatedClient("admin")
    await requireSuccess(
      admin.patch("/company", { address: "40 Kiln Road, Philadelphia, PA 19134" }),
    )

    expect(await searchAddresses(admin, "8 Tulip Street")).toEqual([
      "8 Tulip Street, Philadelphia, PA 19134",
    ])
  })
})

test.each(["", "  ", ",,,", "' & | ! :* \\", "%_", "🧱", `${"9".repeat(40)} ${"x".repeat(250)}`])(
  "suggests nothing for %j",
  async (text) => {
    expect(await searchPlaces(client, text)).toEqual([])
  },
)

test("refuses text past the length limit", async () => {
  const response = await client.get(`/places?q=${"a".repeat(301)}`)

  expect(response.body).toMatchObject({ code: "validation_failed" })
})

test("refuses a reviewer", async () => {
  const reviewer = await createAuthenticatedClient("reviewer")

  expect((await reviewer.get("/places?q=12")).status).toBe(403)
})
