// The key pair of the fake store. It is public, so a production server must never be configured with it.
export const DEV_BILLING_PUBLIC_KEY = `-----BEGIN PUBLIC KEY-----
MFkwEwYHKoZIzj0CAQYIKoZIzj0DAQcDQgAEynbLqU8Ye3T1DTEbBo8QYcDzobs6
rt49xLg0yhQlvT4ev5aeYIZREEGEhh6saLuVedJDWuQBJMjEu0xUibpjPg==
-----END PUBLIC KEY-----`;

export const DEV_BILLING_PRIVATE_KEY = `-----BEGIN PRIVATE KEY-----
MIGHAgEAMBMGByqGSM49AgEGCCqGSM49AwEHBG0wawIBAQQgFcA8xqBb1A6oWTEm
hR+nSpwNMWR7XFq0CBUt1RjkHP2hRANCAATKdsupTxh7dPUNMRsGjxBhwPOhuzqu
3j3EuDTKFCW9Ph6/lp5ghlEQQYSGHqxou5V50kNa5AEkyMS7TFSJumM+
-----END PRIVATE KEY-----`;
