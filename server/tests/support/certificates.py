"""A certificate authority for TLS servers on loopback."""

import ssl

import trustme


def create_server_context(ca_file, *host_names):
    """Return a context for `host_names`, and write its new authority to `ca_file`."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(ca_file)
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(*host_names).configure_cert(context)
    return context
