export const SERVER_URL = "https://wythe.invalid"
